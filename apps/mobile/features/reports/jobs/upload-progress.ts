import { create } from 'zustand';

export interface UploadProgress {
  /** Of the file that is being sent. */
  fraction: number;
  /** The failure of the last attempt, until the next attempt makes progress. */
  error?: unknown;
}

const useUploadProgressStore = create<Record<string, UploadProgress>>(() => ({}));

export function setUploadProgress(reportId: string, progress: UploadProgress): void {
  useUploadProgressStore.setState({ [reportId]: progress });
}

export function useUploadProgress(reportId: string): UploadProgress | undefined {
  return useUploadProgressStore((state) => state[reportId]);
}
