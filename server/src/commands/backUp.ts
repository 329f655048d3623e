import {backUpData} from '../db/backup';
import {runCopyCommand} from './runCopyCommand';

runCopyCommand('db:backup', backUpData);
