import {isAxiosError} from 'axios';
import {useState} from 'react';

import type {ErrorResponse} from '@/shared/api/generated';

/** Sends dev server requests for the signed-in courier and keeps the error of the latest one. */
export function useCourierRequest(courierPhone: string | null) {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function clearError(): void {
    setErrorMessage(null);
  }

  function sendRequest(request: (phone: string) => Promise<void>): void {
    clearError();
    if (courierPhone) {
      request(courierPhone).catch((error: unknown) => setErrorMessage(describeError(error)));
    }
  }

  return {errorMessage, clearError, sendRequest};
}

function describeError(error: unknown): string {
  return isAxiosError<ErrorResponse>(error) && error.response ? error.response.data.message : String(error);
}
