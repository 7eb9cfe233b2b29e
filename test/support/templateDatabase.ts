import {createMigratedScratchDatabase} from '../../dev/database/databases';

export default async function createTemplateDatabase(project) {
  const template = await createMigratedScratchDatabase('template');
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
