import { Platform } from 'react-native';
import { Observable } from '../../Observable';
import { SystemTooOld } from '../pdfEngine.types';
import type { Asked, Question } from './messages';

/** pdf.js needs Safari 18, and an iPad's web view is as old as its system. */
const OLDEST_IOS = 18;
/** A web view that cannot start, or that a file crashes again and again, never answers. */
const PATIENCE_MS = 60_000;

export interface Job extends Asked {
  uri: string;
  settle(answer: unknown): void;
}

/** The files that are being extracted, each with its latest question. Each gets a web view. */
export class RemoteExtractors extends Observable {
  private jobs: Job[] = [];
  private lastId = 0;

  readonly current = (): Job[] => this.jobs;

  /** A file takes one question at a time. */
  async ask<Answer>(uri: string, question: Question): Promise<Answer> {
    if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < OLDEST_IOS)
      throw new SystemTooOld();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const answer = await new Promise((settle) => {
      timer = setTimeout(() => settle(null), PATIENCE_MS);
      const job = { uri, id: (this.lastId += 1), question, settle };
      // In its old place, since a view that is moved may be reloaded.
      const isNew = this.jobs.every((other) => other.uri !== uri);
      this.publish(
        isNew ? [...this.jobs, job] : this.jobs.map((old) => (old.uri === uri ? job : old)),
      );
    });
    clearTimeout(timer);
    if (answer === null) throw new Error('The file could not be read');
    return answer as Answer;
  }

  /** A web view that was reloaded answers its first question again. */
  answer(id: number, answer: unknown): void {
    this.jobs.find((job) => job.id === id)?.settle(answer);
  }

  stop(uri: string): void {
    this.jobs.find((job) => job.uri === uri)?.settle(null);
    this.publish(this.jobs.filter((job) => job.uri !== uri));
  }

  private publish(jobs: Job[]): void {
    this.jobs = jobs;
    this.changed();
  }
}
