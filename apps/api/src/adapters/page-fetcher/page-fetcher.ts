export interface PageFetcher {}
