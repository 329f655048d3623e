import type {Route} from '../http/defineRoute';
import type {ClientEvent} from '../realtime/defineClientEvent';
import type {ServerEvent} from '../realtime/realtime';
import {authRoutes} from './auth/routes';
import {billRoutes} from './bills/routes';
import {cityRoutes} from './cities/routes';
import {healthRoutes} from './health/routes';
import {inviteRoutes} from './invites/routes';
import {inviteUpdateEvent} from './invites/schemas';
import {memberRoutes} from './members/routes';
import {rsvpUpdateEvent} from './members/schemas';
import {nightUpdateEvent} from './memberships/revisions';
import {nightRoutes} from './nights/routes';
import {nightSnapshotRoutes} from './nightSnapshots/routes';
import {notificationRoutes} from './notifications/routes';
import {notificationEvent} from './notifications/schemas';
import {paymentRoutes} from './payments/routes';
import {userRoutes} from './users/routes';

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
];

export const clientEvents: ClientEvent[] = [];

export const serverEvents: ServerEvent[] = [
  nightUpdateEvent,
  rsvpUpdateEvent,
  inviteUpdateEvent,
  notificationEvent,
];
