import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_BINARY = path.join(PROJECT_DIRECTORY, 'server/target/debug/qapha-server');
export const CONSOLE_BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'console/dist');
export const PREVIEW_BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/preview/dist');
