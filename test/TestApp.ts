import { setImmediate } from 'node:timers/promises';

import { toLocalNoon } from '../src/domain/days';
import { listRecords } from '../src/domain/records/recordQueries';
import { openStore } from '../src/store/openStore';
import { StorageEngine } from '../src/store/persistence/StorageEngine';
import { selectGoal } from '../src/store/selectors/baseSelectors';
import { selectGoalSummary } from '../src/store/selectors/goalSelectors';
import { postDueRecords } from '../src/store/thunks/catchUpThunks';
import { createServices } from './createServices';
import { MemoryStorage } from './MemoryStorage';

export async function createStorageWith(data) {
  const storage = new MemoryStorage();
  const engine = new StorageEngine(storage);
  await engine.loadData();
  await engine.saveData(data);
  return storage.clone();
}

/** The real store over in-memory stand-ins. */
export class TestApp {
  static async open({ data, ...options } = {}) {
    const storage = data && (await createStorageWith(data));
    const app = Object.assign(new TestApp(), createServices({ storage, ...options }));
    await app.openStore();
    return app;
  }

  get storage() {
    return this.services.storage;
  }

  get state() {
    return this.store.getState();
  }

  get data() {
    return this.state.data;
  }

  get records() {
    return listRecords(this.data.records);
  }

  get recordDates() {
    return this.records.map(({ date }) => date);
  }

  dispatch(action) {
    return this.store.dispatch(action);
  }

  getSummary(goalId = 'bike') {
    return selectGoalSummary(this.state, selectGoal(this.state, goalId));
  }

  setToday(day) {
    this.device.now = toLocalNoon(day).getTime();
  }

  async openStore() {
    this.store = await openStore(this.services);
    // Lets the cleanup that follows a launch finish.
    await setImmediate();
  }

  async relaunch() {
    this.services = { ...this.services, storage: this.storage.clone() };
    await this.openStore();
  }

  /** Relaunches on `day` and posts what is due, as the app does at launch. */
  async launchOn(day) {
    this.setToday(day);
    await this.relaunch();
    await this.dispatch(postDueRecords());
  }
}
