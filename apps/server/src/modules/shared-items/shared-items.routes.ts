import { defineRoute } from '../../common/http/route.js';
import { getHouseholdScope } from '../households/membership.service.js';
import { putEvent } from './events.service.js';
import { sharedItemEndpoints } from './shared-items.schema.js';
import { confirmSync, deleteItem, listItems, putItem } from './shared-items.service.js';

export const sharedItemRoutes = [
  defineRoute(sharedItemEndpoints.listItems, async (dependencies, request) => ({
    items: await listItems(dependencies, getHouseholdScope(request)),
  })),
  defineRoute(sharedItemEndpoints.confirmSync, (dependencies, request) =>
    confirmSync(dependencies, getHouseholdScope(request)),
  ),
  defineRoute(sharedItemEndpoints.putItem, async (dependencies, request) => {
    const id = request.params.itemId;
    return {
      id,
      version: await putItem(dependencies, getHouseholdScope(request), id, request.body),
    };
  }),
  defineRoute(sharedItemEndpoints.deleteItem, (dependencies, request) =>
    deleteItem(dependencies, getHouseholdScope(request), request.params.itemId),
  ),
  defineRoute(sharedItemEndpoints.putEvent, (dependencies, request) =>
    putEvent(dependencies, getHouseholdScope(request), request.params, request.body),
  ),
];
