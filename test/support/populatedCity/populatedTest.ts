import {test as serverTest} from '../serverTest';
import {populateCity} from './populateCity';

export const test = serverTest.extend({
  city: async ({server}, provide) => provide(await populateCity(server)),
  pool: ({server}, provide) => provide(server.context.pool),
});
