import {z} from 'zod';
import {cityIdSchema, instantSchema} from '../../http/schemas';
import {personSchema} from '../users/schemas';

const nightPreviewSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    host: personSchema,
    startsAt: instantSchema,
    city: cityIdSchema,
    goingCount: z.int(),
  })
  .meta({
    id: 'NightPreview',
    description: 'All that an invitee sees before accepting',
  });

export const inviteSchema = z
  .object({
    id: z.string(),
    nightId: z.string(),
    status: z.enum(['pending', 'accepted', 'declined', 'expired']),
    expiresAt: instantSchema,
    inviter: personSchema.meta({
      description: 'The host, for an invite by link',
    }),
    night: nightPreviewSchema,
  })
  .meta({id: 'Invite'});

export const inviteLinkSchema = z
  .object({linkCode: z.string(), url: z.string(), expiresAt: instantSchema})
  .meta({id: 'InviteLink'});

export const inviteUpdateEvent = {
  name: 'invite:update',
  payload: z.object({nightId: z.string()}),
};

export type NightPreview = z.infer<typeof nightPreviewSchema>;
export type Invite = z.infer<typeof inviteSchema>;
export type InviteLink = z.infer<typeof inviteLinkSchema>;
