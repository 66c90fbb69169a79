import { v4 as createUuid } from 'uuid';
import type { Random } from '../../dev/demo/random';
import { requestLogin } from '../../src/api/accountApi';
import type { LoginResponse } from '../../src/domain/account/account';
import { AppError } from '../../src/domain/errors/appError';
import type { SqliteConnection } from '../../src/ports/storage';
import { loadStoredSession } from '../../src/services/session/sessionStorage';
import { TEST_PASSWORD } from '../support/testAccounts';
import { createTestDevice, type TestDevice } from '../support/testDevice';
import { createTestPlatform } from '../support/testPlatform';
import { getSimulatedNow } from './clock';
import type { FaultyNetwork } from './faultyNetwork';
import { shrinkBackfillPage } from './firstSync';
import { SimulatedForms } from './simulatedForms';

/** A phone whose storage outlives the app, which can be killed between any two SQL statements. */
export class SimulatedDevice {
  app!: TestDevice;
  clockOffsetMs = 0;
  readonly forms: SimulatedForms;
  private readonly platform = createTestPlatform();
  private connection!: SqliteConnection;
  private remainingStatements = Infinity;

  constructor(
    readonly name: string,
    private account: LoginResponse,
    private readonly server: { url: string },
    private readonly network: FaultyNetwork,
    private readonly random: Random,
  ) {
    this.forms = new SimulatedForms(this, random);
  }

  async startApp(): Promise<void> {
    const { cryptography, fileSystem, http, sqlite } = this.platform;
    this.connection ??= await sqlite.openDatabase(this.name);
    this.app = await createTestDevice(this.server, this.account, {
      fileSystem,
      clock: { getNow: () => getSimulatedNow(this.clockOffsetMs) },
      cryptography: {
        ...cryptography,
        createUuid: () => createUuid({ random: this.random.getBytes(16) }),
      },
      http: {
        ...http,
        adapter: (config) =>
          this.network.sendRequest(
            this,
            http.adapter,
            this.network.hasFaults ? shrinkBackfillPage(config) : config,
          ),
      },
      sqlite: { openDatabase: async () => this.createKillableConnection() },
    });
  }

  async restartApp(): Promise<void> {
    const stored = await loadStoredSession(this.app.platform);
    await this.replaceSession({ ...this.account, ...stored?.tokens });
  }

  /** Signs in again, as the user would, if the server no longer knows the tokens. */
  async runSync(): Promise<void> {
    await this.app.sync.syncNow();
    const { errorCode } = this.app.sync.getStatus();
    if (errorCode === 'sessionExpired') {
      const { user, device } = this.account;
      const login = { email: user.email, password: TEST_PASSWORD, deviceId: device.id };
      await this.replaceSession(await requestLogin(this.platform.http, this.server.url, login));
      await this.runSync();
    } else if (![null, 'serverUnreachable', 'appKilled'].includes(errorCode)) {
      throw new Error(`Sync of ${this.name} ended with the error code ${errorCode}`);
    }
  }

  async killDuringSync(statementCount: number): Promise<void> {
    this.remainingStatements = statementCount;
    await this.app.sync.syncNow();
    this.remainingStatements = Infinity;
    // The savepoint opens a transaction if the app left none open, so that the rollback succeeds.
    await this.connection.executeScript('SAVEPOINT killed; ROLLBACK');
    await this.restartApp();
  }

  isAboutToBeKilled(): boolean {
    return this.remainingStatements !== Infinity;
  }

  async close(): Promise<void> {
    await this.app.close();
    await this.connection.close();
  }

  private async replaceSession(account: LoginResponse): Promise<void> {
    await this.app.close();
    this.forms.closeAllForms();
    this.account = account;
    await this.startApp();
  }

  private createKillableConnection(): SqliteConnection {
    const getConnection = () => {
      if (this.remainingStatements-- <= 0) throw new AppError('appKilled', 'The app was killed');
      return this.connection;
    };
    return {
      executeQuery: async (sql, parameters) => getConnection().executeQuery(sql, parameters),
      executeScript: async (sql) => getConnection().executeScript(sql),
      close: async () => {},
    };
  }
}
