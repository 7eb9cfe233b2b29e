import {createHelpDesk} from './helpDeskRecords';
import {test as serverTest} from './serverTest';

export const test = serverTest.extend({
  desk: async ({server}, provide) => provide(await createHelpDesk(server)),
  secondDesk: async ({server}, provide) =>
    provide(await createHelpDesk(server)),
});
