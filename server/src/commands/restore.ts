import {restoreData} from '../db/backup';
import {runCopyCommand} from './runCopyCommand';

runCopyCommand('db:restore', restoreData);
