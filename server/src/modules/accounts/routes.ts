import {defineRoute, type Route} from '../../http/defineRoute';
import {emptySchema} from '../../http/schemas';
import {deleteAccount} from './deletion';
import {exportAccount} from './export';
import {accountExportSchema} from './schemas';

export const accountRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/me/export',
      summary: "Export the caller's data",
      response: accountExportSchema,
    },
    exportAccount,
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/me',
      summary: "Delete the caller's account",
      response: emptySchema,
    },
    async context => {
      await deleteAccount(context, context.userId);
      return {};
    },
  ),
];
