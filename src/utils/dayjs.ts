import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

// The timezone plugin is unreliable on Hermes; see cityTime.ts.
dayjs.extend(utc);

export {dayjs};
