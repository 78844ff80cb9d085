import { logger as loggerFactory } from 'react-native-logs';

export const logger = loggerFactory.createLogger({ severity: 'info' });
