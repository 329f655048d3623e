import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/fr';
import 'dayjs/locale/hu';
import 'dayjs/locale/it';
import utc from 'dayjs/plugin/utc';

// The timezone plugin is unreliable on Hermes; see cityTime.ts.
dayjs.extend(utc);

export {dayjs};
