import { createAction } from '@reduxjs/toolkit';

import type { AppData, Day } from '../domain/types';

// Events that more than one slice handles.
export const goalDeleted = createAction<{ goalId: string }>('goals/goalDeleted');
export const goalUnarchived = createAction<{ goalId: string; today: Day }>('goals/goalUnarchived');
export const categoryDeleted = createAction<{ categoryId: string }>('categories/categoryDeleted');
export const writeCommitted = createAction<AppData>('storage/writeCommitted');
