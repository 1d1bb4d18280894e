import { createMigratedDatabase } from './test-database.ts';

export default async function createTemplateDatabase(project) {
  const templateDatabase = await createMigratedDatabase();
  project.provide('templateDatabaseName', templateDatabase.name);
  return templateDatabase.drop;
}
