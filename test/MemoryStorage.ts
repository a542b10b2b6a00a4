import { Buffer } from 'node:buffer';

// Android writes a larger value but cannot read it back.
const MAX_READABLE_BYTES = 2_000_000;

/** A kill also fails every later call. "After" means that the failing call still takes effect. */
export const FAULT_KINDS = ['reject', 'rejectAfter', 'kill', 'killAfter'];

export class MemoryStorage {
  values = new Map();
  calls = [];
  shouldRejectWrites = false;
  fault = null;

  /** Returns the storage that a new process would see. */
  clone() {
    return Object.assign(new MemoryStorage(), { values: new Map(this.values) });
  }

  /** `callOffset` 0 fails the next call. */
  injectFault(kind, callOffset) {
    this.fault = { kind, callIndex: this.calls.length + callOffset };
  }

  hasFaultOccurred() {
    return this.calls.length > this.fault.callIndex;
  }

  listMutations() {
    return this.calls.filter(({ method }) => method !== 'getItem');
  }

  getItem(key) {
    return this.runCall('getItem', key, () => {
      const value = this.values.get(key) ?? null;
      if (Buffer.byteLength(value ?? '') > MAX_READABLE_BYTES)
        throw new Error(`Value of ${key} is too large to read`);
      return value;
    });
  }

  setItem(key, value) {
    return this.runCall('setItem', key, () => {
      if (this.shouldRejectWrites) throw new Error(`Write of ${key} rejected`);
      // The round trip corrupts lone surrogates, as native storage does.
      this.values.set(key, Buffer.from(value).toString());
    });
  }

  removeItem(key) {
    return this.runCall('removeItem', key, () => void this.values.delete(key));
  }

  async runCall(method, key, applyEffect) {
    const callIndex = this.calls.push({ method, key }) - 1;
    const { kind = '', callIndex: faultIndex = Infinity } = this.fault ?? {};
    const isFailing = kind.startsWith('kill') ? callIndex >= faultIndex : callIndex === faultIndex;
    if (!isFailing) return applyEffect();
    if (callIndex === faultIndex && kind.endsWith('After')) applyEffect();
    throw new Error(`Injected ${kind} in ${method}(${key})`);
  }
}
