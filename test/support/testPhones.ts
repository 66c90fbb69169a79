import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { LocalNotification } from '../../src/ports/notifications';
import type { Platform } from '../../src/ports/platform';
import type { PushChannelFactory } from '../../src/services/push/pushService';
import { createSessionManager } from '../../src/services/session/createSessionManager';
import type { Session } from '../../src/services/session/session';
import { createNodeSqlite } from './nodeSqlite';
import type { TestAccount } from './testAccounts';
import { createTestPlatform } from './testPlatform';

/** A phone that runs the app's session manager. Its storage outlasts a restart of the app. */
export class TestPhone {
  readonly notifications: LocalNotification[] = [];
  readonly platform: Platform;
  sessionManager;
  private readonly directory = mkdtempSync(join(tmpdir(), 'kehrtag-phone-'));

  constructor(private readonly createPushChannel?: PushChannelFactory) {
    this.platform = createTestPlatform({ sqlite: createNodeSqlite(this.directory) });
    this.platform.notifications.showNotification = async (notification) => {
      this.notifications.push(notification);
    };
    this.sessionManager = createSessionManager(this.platform, createPushChannel);
  }

  getSession(): Session {
    const state = this.sessionManager.getState();
    if (state.status !== 'signedIn') throw new Error(`The session state is ${state.status}`);
    return state.session;
  }

  /** Signs in and completes a sync. */
  async signIn(server: { url: string }, { user, password }: TestAccount): Promise<Session> {
    await this.sessionManager.signIn({ serverUrl: server.url, email: user.email, password });
    await this.getSession().sync.syncNow();
    return this.getSession();
  }

  /** Ends the app without signing out. `sessionManager` is then that of the next launch. */
  async closeApp(): Promise<void> {
    if (this.sessionManager.getState().status === 'signedIn') {
      const { push, sync, store } = this.getSession();
      await Promise.all([push.stop(), sync.stop()]);
      await store.close();
    } else {
      // Waits for a session that is still ending.
      await this.sessionManager.signOut();
    }
    this.sessionManager = createSessionManager(this.platform, this.createPushChannel);
  }

  /** Deletes the databases and keeps the keychain, as iOS does. */
  async reinstallApp(): Promise<void> {
    await this.closeApp();
    this.platform.sqlite = createNodeSqlite();
  }

  async dispose(): Promise<void> {
    await this.closeApp();
    rmSync(this.directory, { recursive: true });
  }
}

/** Returns a factory for phones that are disposed of after each test. */
export function setUpTestPhones(): (createPushChannel?: PushChannelFactory) => TestPhone {
  const phones: TestPhone[] = [];
  afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.dispose())));
  return (createPushChannel) => {
    phones.push(new TestPhone(createPushChannel));
    return phones.at(-1)!;
  };
}
