import uuid from 'react-native-uuid';
import type { KeyValueStore, Photo, PhotoService } from '../../../services';
import { ApiError, hasErrorCode, type ErrorCode } from '../../../services/api';
import type { Schemas } from '../../../types';
import type { ThreadId } from './createThreadClient';

const STORAGE_KEY = 'chatOutbox';
export const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 30_000;
const MAX_PHOTO_ATTEMPTS = 5;

export interface MessageContent {
  body: string;
  photo?: Photo;
  attachment?: Schemas['AttachmentReference'];
}

export interface QueuedMessage extends MessageContent {
  clientId: string;
  threadId: ThreadId;
  /** Set after a refusal. The message then waits to be retried or deleted. */
  errorCode?: ErrorCode;
}

interface OutboxOptions {
  storage: KeyValueStore;
  photos: PhotoService;
  deliverMessage(message: QueuedMessage): Promise<void>;
}

function isTransient(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (!error.isRefusal ||
      hasErrorCode(error, 'unauthenticated', 'message_rate_limited'))
  );
}

/**
 * One account's unsent messages. Each is stored before it is sent, and they go
 * out one at a time. The server ignores a repeated `clientId`, so a message
 * whose outcome is unknown is simply sent again.
 */
export class Outbox {
  private readonly options: OutboxOptions;
  private readonly listeners = new Set<() => void>();
  private messages: QueuedMessage[] = [];
  private lastUpdate: Promise<unknown>;
  private isStarted = false;
  private isSending = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: OutboxOptions) {
    this.options = options;
    this.lastUpdate = this.restoreMessages().catch(() => undefined);
  }

  readonly getMessages = (): QueuedMessage[] => this.messages;

  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Sends until the returned function is called. */
  start(): () => void {
    this.isStarted = true;
    this.failureCount = 0;
    void this.sendNext();
    return () => {
      this.isStarted = false;
      clearTimeout(this.retryTimer);
    };
  }

  /** Rejects, and queues nothing, if the message cannot be stored. */
  addMessage(threadId: ThreadId, content: MessageContent): Promise<void> {
    return this.updateMessages(async (messages) => {
      const photo =
        content.photo &&
        (await this.options.photos.persistPhoto(content.photo));
      return [
        ...messages,
        { ...content, photo, threadId, clientId: uuid.v4() },
      ];
    });
  }

  /** Moves a refused message to the end of the queue. */
  retryMessage(message: QueuedMessage): Promise<void> {
    return this.updateMessages((messages) => [
      ...messages.filter(({ clientId }) => clientId !== message.clientId),
      { ...message, errorCode: undefined },
    ]);
  }

  async deleteMessage(message: QueuedMessage): Promise<void> {
    await this.updateMessages((messages) =>
      messages.filter(({ clientId }) => clientId !== message.clientId)
    );
    await this.deletePhotos([message]);
  }

  async deletePhotos(messages = this.messages): Promise<void> {
    const photos = messages.flatMap(({ photo }) => photo ?? []);
    await Promise.allSettled(
      photos.map((photo) => this.options.photos.deletePhoto(photo))
    );
  }

  private async restoreMessages(): Promise<void> {
    const stored = await this.options.storage.getItem(STORAGE_KEY);
    this.publishMessages(JSON.parse(stored ?? '[]') as QueuedMessage[]);
  }

  /** Updates run in call order, and take effect only once they are stored. */
  private updateMessages(
    update: (
      messages: QueuedMessage[]
    ) => QueuedMessage[] | Promise<QueuedMessage[]>
  ): Promise<void> {
    const result = this.lastUpdate.then(async () => {
      const messages = await update(this.messages);
      await this.options.storage.setItem(STORAGE_KEY, JSON.stringify(messages));
      this.publishMessages(messages);
    });
    this.lastUpdate = result.catch(() => undefined);
    return result;
  }

  private publishMessages(messages: QueuedMessage[]): void {
    this.messages = messages;
    this.listeners.forEach((listener) => listener());
    void this.sendNext();
  }

  private async sendNext(): Promise<void> {
    const message = this.messages.find(({ errorCode }) => !errorCode);
    if (!this.isStarted || this.isSending || message === undefined) {
      return;
    }
    clearTimeout(this.retryTimer);
    this.isSending = true;
    let delayMs = 0;
    try {
      await this.sendMessage(message);
      this.failureCount = 0;
    } catch {
      delayMs = FIRST_RETRY_DELAY_MS * 2 ** this.failureCount++;
    }
    this.isSending = false;
    this.retryTimer = setTimeout(
      () => void this.sendNext(),
      Math.min(delayMs, MAX_RETRY_DELAY_MS)
    );
  }

  /** Rejects if `message` should be sent again. */
  private async sendMessage(message: QueuedMessage): Promise<void> {
    try {
      await this.options.deliverMessage(message);
    } catch (error) {
      // A lost photo file fails as a network error, and would block the queue.
      const isExhausted =
        message.photo !== undefined &&
        this.failureCount + 1 >= MAX_PHOTO_ATTEMPTS &&
        hasErrorCode(error, 'offline', 'timeout');
      if (isTransient(error) && !isExhausted) {
        throw error;
      }
      const errorCode = error instanceof ApiError ? error.code : 'unexpected';
      return this.updateMessages((messages) =>
        messages.map((item) =>
          item.clientId === message.clientId ? { ...item, errorCode } : item
        )
      );
    }
    await this.deleteMessage(message);
  }
}
