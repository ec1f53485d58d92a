// The loop in which a scheduled job does what is due in any number of businesses.
import { Refusal } from '@pedhi/core/api/refusals';
import type { Job, Services } from '../../../services.ts';

/** A task that fails is logged and holds up no other. It is still due, so the job's next run meets it again. */
export async function workThrough<Task extends { businessId: string }>(
  { log }: Services,
  job: Job,
  tasks: Iterable<Task>,
  work: (task: Task) => Promise<void>,
): Promise<void> {
  for (const task of tasks) {
    try {
      await work(task);
    } catch (fault) {
      const level = fault instanceof Refusal && fault.code === 'busy' ? 'warn' : 'error';
      log[level]({ fault, job: job.name, businessId: task.businessId }, 'job failed for one business');
    }
  }
}
