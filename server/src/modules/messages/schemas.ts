import {LIMITS} from '@nightjar/domain';
import {z} from 'zod';
import {MESSAGE_KINDS, SYSTEM_EVENTS} from '../../db/schema/messages';
import {idSchema, instantSchema} from '../../http/schemas';
import {nightRevisionSchema} from '../memberships/revisions';

export const messageSchema = z.object({
  id: z.string(),
  nightId: z.string(),
  senderId: z.string(),
  kind: z.enum(MESSAGE_KINDS),
  body: z.string().nullable(),
  photoUrl: z.string().nullable(),
  photoAspectRatio: z.number().nullable(),
  lateMinutes: z.int().nullable(),
  systemEvent: z.enum(SYSTEM_EVENTS).nullable(),
  sentAt: instantSchema,
  isDeleted: z.boolean(),
  reactions: z
    .record(z.string(), z.array(z.string()))
    .meta({description: 'User ids by emoji'}),
  sequence: z.int().meta({description: 'Orders the chat'}),
  revision: z
    .int()
    .meta({description: "The night's revision at the message's last change"}),
});

export const messageQuerySchema = z.object({
  afterRevision: z.coerce
    .number()
    .int()
    .min(0)
    .optional()
    .meta({description: 'Lists changes, ordered by revision'}),
  beforeSequence: z.coerce.number().int().min(0).optional().meta({
    description: 'Lists older messages; without either parameter, the latest',
  }),
});

export const messagePageSchema = z
  .object({
    messages: z.array(messageSchema),
    hasMore: z.boolean(),
    olderCursor: z
      .int()
      .nullable()
      .meta({description: 'The next beforeSequence'}),
    revision: z.int().meta({description: 'The next afterRevision'}),
    visibilityKey: z.string().meta({
      description: 'When it changes, cached messages must be loaded again',
    }),
  })
  .meta({id: 'MessagePage'});

export const newMessageSchema = z.object({
  id: idSchema,
  nightId: idSchema,
  body: z.string().trim().min(1).max(LIMITS.messageLength),
});

export const reactionChangeSchema = z.object({
  id: idSchema.optional(),
  messageId: idSchema,
  emoji: z.emoji().max(32),
  isActive: z.boolean(),
});

const messageEventPayload = nightRevisionSchema.extend({
  message: messageSchema,
});

export const messageNewEvent = {
  name: 'message:new',
  payload: messageEventPayload,
};
export const messageUpdateEvent = {
  name: 'message:update',
  payload: messageEventPayload,
};
export const reactionUpdateEvent = {
  name: 'reaction:update',
  payload: nightRevisionSchema.extend({
    messageId: z.string(),
    userId: z.string(),
    emoji: z.string(),
    isActive: z.boolean(),
  }),
};

export type Message = z.infer<typeof messageSchema>;
export type MessageQuery = z.infer<typeof messageQuerySchema>;
export type MessagePage = z.infer<typeof messagePageSchema>;
export type NewMessage = z.infer<typeof newMessageSchema>;
export type ReactionChange = z.infer<typeof reactionChangeSchema>;
