import {createdSchema, revisionSchema} from '../http/schemas';
import {homeSchema, lateSchema} from '../modules/members/schemas';
import {markHome, setLateMinutes} from '../modules/members/whereabouts';
import {
  newMessageSchema,
  reactionChangeSchema,
} from '../modules/messages/schemas';
import {sendTextMessage, setReaction} from '../modules/messages/service';
import {defineClientEvent, type ClientEvent} from './defineClientEvent';

export const clientEvents: ClientEvent[] = [
  defineClientEvent(
    {
      name: 'message:send',
      payload: newMessageSchema,
      acknowledgement: createdSchema,
    },
    sendTextMessage,
  ),
  defineClientEvent(
    {
      name: 'reaction:toggle',
      payload: reactionChangeSchema,
      acknowledgement: revisionSchema,
    },
    setReaction,
  ),
  defineClientEvent(
    {name: 'late', payload: lateSchema, acknowledgement: createdSchema},
    setLateMinutes,
  ),
  defineClientEvent(
    {name: 'home', payload: homeSchema, acknowledgement: createdSchema},
    markHome,
  ),
];
