import type {Route} from '../http/defineRoute';
import type {ServerEvent} from '../realtime/realtime';
import {accountRoutes} from './accounts/routes';
import {authRoutes} from './auth/routes';
import {billRoutes} from './bills/routes';
import {cityRoutes} from './cities/routes';
import {eventRoutes} from './events/routes';
import {healthRoutes} from './health/routes';
import {inviteRoutes} from './invites/routes';
import {inviteUpdateEvent} from './invites/schemas';
import {memberRoutes} from './members/routes';
import {rsvpUpdateEvent} from './members/schemas';
import {nightUpdateEvent} from './memberships/revisions';
import {messageRoutes} from './messages/routes';
import {
  messageNewEvent,
  messageUpdateEvent,
  reactionUpdateEvent,
} from './messages/schemas';
import {moderationRoutes} from './moderation/routes';
import {nightRoutes} from './nights/routes';
import {nightSnapshotRoutes} from './nightSnapshots/routes';
import {notificationRoutes} from './notifications/routes';
import {notificationEvent} from './notifications/schemas';
import {paymentRoutes} from './payments/routes';
import {photoRoutes} from './photos/routes';
import {statsRoutes} from './stats/routes';
import {stopRoutes} from './stops/routes';
import {userRoutes} from './users/routes';
import {venueRoutes} from './venues/routes';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...userRoutes,
  ...cityRoutes,
  ...nightSnapshotRoutes,
  ...nightRoutes,
  ...memberRoutes,
  ...inviteRoutes,
  ...billRoutes,
  ...paymentRoutes,
  ...notificationRoutes,
  ...eventRoutes,
  ...venueRoutes,
  ...stopRoutes,
  ...messageRoutes,
  ...photoRoutes,
  ...statsRoutes,
  ...moderationRoutes,
  ...accountRoutes,
];

export const serverEvents: ServerEvent[] = [
  nightUpdateEvent,
  rsvpUpdateEvent,
  messageNewEvent,
  messageUpdateEvent,
  reactionUpdateEvent,
  inviteUpdateEvent,
  notificationEvent,
];
