export interface SubscriptionTables {}
