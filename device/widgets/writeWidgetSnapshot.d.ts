import type { Services } from '../../src/services/types';

/** Implemented per platform, because each widget library links on one platform only. */
export const writeWidgetSnapshot: Services['writeWidgetSnapshot'];
