import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { type Browser, type BrowserContext, type BrowserContextOptions, chromium, type Page } from 'playwright-core';
import { launchOptions, SIZES } from './browser';
import { FakeCamera, type FrameSize, freshFrame } from './camera';
import type { Guard } from './guard';
import type { Picture } from './pictures';

const WAIT_MS = 30_000;

export interface DeviceOptions {
  size?: keyof typeof SIZES;
  /** What the camera sees at first. Without it the device has no camera that it may use. */
  camera?: Picture;
  cameraSize?: FrameSize;
  /** Keeps the browser's profile on disk, so that it can be restarted and searched. */
  persistent?: boolean;
  /** Such as `colorScheme`, `timezoneId` or `deviceScaleFactor`. */
  context?: BrowserContextOptions;
}

export interface Surroundings {
  url: string;
  guard: Guard;
  sharedBrowser: () => Promise<Browser>;
}

/** One browser profile with the app open in it. */
export class TestDevice {
  context!: BrowserContext;
  page!: Page;
  /** Known once the device has tried to sign in. */
  id: string | undefined;
  private readonly camera: FakeCamera;

  private constructor(
    private readonly surroundings: Surroundings,
    private readonly options: DeviceOptions,
    private readonly folder: string,
  ) {
    this.camera = new FakeCamera(path.join(folder, 'camera.y4m'), options.cameraSize);
  }

  static async create(surroundings: Surroundings, options: DeviceOptions): Promise<TestDevice> {
    const device = new TestDevice(surroundings, options, await mkdtemp(path.join(os.tmpdir(), 'clinic-device-')));
    if (options.camera) await device.camera.show(options.camera);
    return device;
  }

  get profileFolder(): string {
    return path.join(this.folder, 'profile');
  }

  /** Starts the browser and opens the app. */
  async open(address = '/'): Promise<void> {
    this.context = await this.newContext();
    this.context.setDefaultTimeout(WAIT_MS);
    this.surroundings.guard.watch(this.context);
    this.page = this.context.pages()[0] ?? (await this.context.newPage());
    await this.page.goto(address);
  }

  async close(): Promise<void> {
    await this.context?.close();
  }

  /** Quits the browser and opens the app again; a persistent device comes back locked. */
  async restart(): Promise<void> {
    await this.close();
    await this.open();
  }

  async goOffline(): Promise<void> {
    await this.context.setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.context.setOffline(false);
  }

  async pointCameraAt(picture: Picture, fit?: 'cover' | 'contain'): Promise<void> {
    await this.camera.show(picture, fit);
    await freshFrame(this.page);
  }

  async dispose(): Promise<void> {
    await this.close();
    await rm(this.folder, { recursive: true, force: true, maxRetries: 3 });
  }

  private async newContext(): Promise<BrowserContext> {
    const { size = 'workstation', camera, persistent, context } = this.options;
    const settings = {
      baseURL: this.surroundings.url,
      locale: 'en-GB',
      // Copying the whole app would slow every test. One that needs it passes `context`.
      serviceWorkers: 'block' as const,
      permissions: camera ? ['camera'] : [],
      ...SIZES[size],
      ...context,
    };
    if (!camera && !persistent) return (await this.surroundings.sharedBrowser()).newContext(settings);
    // A camera belongs to a whole browser.
    const launch = await launchOptions(camera ? this.camera.flags : []);
    return chromium.launchPersistentContext(this.profileFolder, { ...launch, ...settings });
  }
}
