import { deleteCategory, saveCategory } from '../../src/store/thunks/categoryThunks';
import * as quickItemThunks from '../../src/store/thunks/quickItemThunks';
import { updateSettings } from '../../src/store/thunks/settingsThunks';
import { deleteAllData, replaceAllData } from '../../src/store/thunks/storageThunks';
import {
  cloneModel,
  createModelRecord,
  listEntries,
  OTHER_KEY,
  postDue,
  removeWhere,
} from './plainModel';

export const CATALOG_COMMANDS = {
  saveQuickItem({ model, quickItem, ids, entry, input: { memo, ...fields } }) {
    const isEdit = model.quickItems.length > 3;
    if (isEdit) Object.assign(quickItem, entry);
    else model.quickItems.push(entry);
    return quickItemThunks.saveQuickItem(
      { ...fields, label: memo },
      isEdit ? ids.quickItem : undefined,
    );
  },
  postQuickItem({ model, data, quickItem, ids, today }) {
    if (!quickItem) return;
    model.records.push(createModelRecord({ ...quickItem, date: today }));
    return quickItemThunks.postQuickItem(data.quickItems.find(({ id }) => id === ids.quickItem));
  },
  deleteQuickItem({ model, quickItem, ids }) {
    if (model.quickItems.length < 3) return;
    removeWhere(model, 'quickItems', (item) => item === quickItem);
    return quickItemThunks.deleteQuickItem(ids.quickItem);
  },
  reverseQuickItems({ model, data }) {
    model.quickItems.reverse();
    return quickItemThunks.reorderQuickItems(data.quickItems.map(({ id }) => id).reverse());
  },
  addCategory({ model, key, input: { type: kind } }) {
    model.categories.push({ key, name: key, kind });
    return saveCategory({ name: key, icon: key, kind, colorHex: '#123456' });
  },
  renameCategory({ data, category, ids, key }) {
    category.name = key;
    return saveCategory(
      { ...data.categories.find(({ id }) => id === ids.category), name: key },
      ids.category,
    );
  },
  deleteCategory({ model, category, ids }) {
    if (category.key === OTHER_KEY || model.categories.length < 6) return;
    removeWhere(model, 'categories', (item) => item === category);
    for (const entry of listEntries(model))
      if (entry.category === category.key) entry.category = OTHER_KEY;
    return deleteCategory(ids.category);
  },
  changeTheme({ model }) {
    model.themeIndex = (model.themeIndex + 1) % 10;
    return updateSettings({ themeIndex: model.themeIndex });
  },
  restoreBackup({ model, backup, today, isRare }) {
    if (!isRare) return;
    Object.assign(model, cloneModel(backup.model));
    postDue(model, today);
    return replaceAllData(backup.data);
  },
  deleteAllData({ model, initialModel, isRare }) {
    if (!isRare) return;
    Object.assign(model, cloneModel(initialModel));
    return deleteAllData();
  },
};
