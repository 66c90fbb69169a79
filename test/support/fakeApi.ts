import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { LoginResponse } from '../../src/domain/account/account';
import type { EntityName } from '../../src/domain/entities/registry';
import { buildValues, type UntypedValues } from '../../src/domain/entities/validation';
import type {
  DayResponse,
  OperationResult,
  PullResponse,
  PushResponse,
  RecordChanges,
  RecordReference,
  SyncOperation,
} from '../../src/domain/sync/protocol';
import type { HttpTransport } from '../../src/ports/network';

interface FakeRecord extends RecordReference {
  version: number;
  stamp: number;
  /** Null once deleted. */
  values: UntypedValues | null;
}

/** An in-memory fake of login, push and pull for one user. It can delay, fail and refuse. */
export class FakeApi {
  readonly url = 'https://kehrtag.test';
  readonly password = 'correct horse battery';
  readonly account: LoginResponse = {
    accessToken: 'access-token',
    refreshToken: 'refresh-token',
    user: {
      id: 'U1',
      email: 'sweep@example.com',
      name: 'Emil Esser',
      role: 'employee',
      districtId: '00000000-0000-4000-8000-000000000001',
      assignedPropertyIds: [],
    },
    device: { id: '00000000-0000-4000-8000-000000000002', number: 1 },
  };
  readonly http: HttpTransport = {
    allowedProtocols: ['https:'],
    defaultServerUrl: this.url,
    adapter: (config) => this.handleRequest(config),
  };
  readonly requests: InternalAxiosRequestConfig[] = [];

  /** Holds back each response. A request whose timeout is shorter fails. */
  delayMs = 0;
  /** Returns the HTTP status with which to fail a request, or `unreachable` for no response. */
  getFailure: (request: InternalAxiosRequestConfig) => number | 'unreachable' | null = () => null;
  /** Returns whether to refuse an operation with "Not assigned to you". */
  isRefused: (operation: SyncOperation) => boolean = () => false;

  private readonly recordsById = new Map<string, FakeRecord>();
  private readonly resultsById = new Map<string, OperationResult>();
  private stamp = 0;

  /** Writes as another user would, without validation. Null `changes` delete the record. */
  writeRecord(entity: EntityName, recordId: string, changes: UntypedValues | null): number {
    const stored = this.recordsById.get(recordId);
    const version = (stored?.version ?? 0) + 1;
    const values =
      changes && (stored?.values ? { ...stored.values, ...changes } : buildValues(entity, changes));
    this.recordsById.set(recordId, { entity, recordId, version, values, stamp: ++this.stamp });
    return version;
  }

  findValues(recordId: string): UntypedValues | null {
    return this.recordsById.get(recordId)?.values ?? null;
  }

  private async handleRequest(config: InternalAxiosRequestConfig): ReturnType<AxiosAdapter> {
    this.requests.push(config);
    if (this.delayMs > 0) await waitForResponse(config, this.delayMs);
    const failure = this.getFailure(config);
    if (failure === 'unreachable') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    const [status, data] = failure
      ? [failure, { code: 'serverError', message: `Failed with status ${failure}` }]
      : this.routeRequest(config);
    return { status, statusText: '', headers: {}, config, data: JSON.stringify(data) };
  }

  private routeRequest({ url, data, params }: InternalAxiosRequestConfig): [number, object] {
    if (url === '/sync/push') return [200, this.pushOperations(JSON.parse(data).ops)];
    if (url === '/sync/pull') return [200, toColumns(this.pullChanges(params.since))];
    if (url === '/sync/pull/day') return [200, this.pullEmptyDay()];
    if (url === '/auth/refresh') return [200, this.account];
    if (url !== '/auth/login') return [404, { code: 'notFound', message: `No route for ${url}` }];
    const { email, password } = JSON.parse(data);
    return email === this.account.user.email && password === this.password
      ? [200, this.account]
      : [401, { code: 'invalidCredentials', message: 'Wrong e-mail address or password' }];
  }

  private pushOperations(operations: SyncOperation[]): PushResponse {
    const results = operations.map((operation) => {
      const result = this.resultsById.get(operation.id) ?? this.applyOperation(operation);
      this.resultsById.set(operation.id, result);
      return result;
    });
    return { results, ...this.describeRecords(operations), epoch: 'epoch' };
  }

  private applyOperation(operation: SyncOperation): OperationResult {
    const { id, entity, recordId, op, payload } = operation;
    if (this.isRefused(operation)) {
      return {
        id,
        status: 'refused',
        version: 0,
        code: 'notAssigned',
        message: 'Not assigned to you',
      };
    }
    const version = this.writeRecord(entity, recordId, op === 'delete' ? null : payload);
    return { id, status: 'applied', version };
  }

  private pullChanges(since: string): PullResponse {
    const records = [...this.recordsById.values()].filter(({ stamp }) => stamp > Date.parse(since));
    const position = { since: new Date(this.stamp).toISOString(), more: false, epoch: 'epoch' };
    return { ...this.describeRecords(records), ...position };
  }

  private pullEmptyDay(): DayResponse {
    const emptyPage = this.pullChanges(new Date(this.stamp).toISOString());
    return { ...emptyPage, propertyIds: [], invoiceSeries: { prefix: 'U1-1-', sequence: 0 } };
  }

  private describeRecords(references: RecordReference[]): RecordChanges {
    const { changes, removed }: RecordChanges = { changes: {}, removed: {} };
    for (const { entity, recordId } of references) {
      const stored = this.recordsById.get(recordId);
      if (!stored?.values) {
        (removed[entity] ??= []).push(recordId);
        continue;
      }
      const updatedAt = new Date(stored.stamp).toISOString();
      const record: UntypedValues = {
        id: recordId,
        version: stored.version,
        updatedAt,
        ...stored.values,
      };
      const { fields, rows } = (changes[entity] ??= { fields: Object.keys(record), rows: [] });
      rows.push(fields.map((name) => record[name]));
    }
    return { changes, removed };
  }
}

function toColumns(page: PullResponse): object {
  const entries = Object.entries(page.changes).map(([entity, { fields, rows }]) => [
    entity,
    { fields, columns: fields.map((_, index) => rows.map((row) => row[index])) },
  ]);
  return { ...page, changes: Object.fromEntries(entries) };
}

function waitForResponse(config: InternalAxiosRequestConfig, delayMs: number): Promise<void> {
  const timeoutMs = config.timeout || Infinity;
  return new Promise((resolve, reject) => {
    const failRequest = () => reject(new AxiosError('No response', AxiosError.ECONNABORTED));
    const timer = setTimeout(
      delayMs < timeoutMs ? resolve : failRequest,
      Math.min(delayMs, timeoutMs),
    );
    config.signal?.addEventListener?.('abort', () => {
      clearTimeout(timer);
      failRequest();
    });
  });
}
