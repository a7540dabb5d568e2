import type { Services } from '../core/device/Services';
import { requiredContext } from './required';

export const [ServicesContext, useServices] = requiredContext<Services>('Services');
