import { noop } from 'lodash-es';
import type { ServiceContext } from '../store/ServiceContext';

export const startSettings: (context: ServiceContext) => void = noop;
