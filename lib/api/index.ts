export * from './generated/endpoints';
export * from './paged-endpoints';
