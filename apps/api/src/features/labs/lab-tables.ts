export interface LabTables {}
