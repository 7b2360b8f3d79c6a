export * from './backend';
export * from './httpClient';
export * from './previewGateway';
export * from './sampleData/images';
export * from './testLogins';
