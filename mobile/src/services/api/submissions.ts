import type {
  NewComplaint,
  NewMessage,
  NewTipOff,
  RecoveryRequest,
  Submission,
  SubmissionMessage,
  SubmissionReceipt,
} from '@qapha/api-types';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import { createBearerHeaders } from './auth';

/** `token` belongs to one submission. The device token would link the submission to the profile. */
export interface SubmissionRequestOptions {
  token: string;
  signal?: AbortSignal;
}

export async function createTipOff(
  http: AxiosInstance,
  tipOff: NewTipOff,
  options: SubmissionRequestOptions,
): Promise<SubmissionReceipt> {
  return (await http.post('/tipoffs', tipOff, createRequestConfig(options))).data;
}

export async function createComplaint(
  http: AxiosInstance,
  complaint: NewComplaint,
  options: SubmissionRequestOptions,
): Promise<SubmissionReceipt> {
  return (await http.post('/complaints', complaint, createRequestConfig(options))).data;
}

export async function createMessage(
  http: AxiosInstance,
  submissionId: string,
  message: NewMessage,
  options: SubmissionRequestOptions,
): Promise<SubmissionMessage> {
  const path = `/submissions/${submissionId}/messages`;
  return (await http.post(path, message, createRequestConfig(options))).data;
}

export async function fetchSubmission(
  http: AxiosInstance,
  submissionId: string,
  options: SubmissionRequestOptions,
): Promise<Submission> {
  return (await http.get(`/submissions/${submissionId}`, createRequestConfig(options))).data;
}

/** Moves ownership of the submission to `options.token`. */
export async function requestRecovery(
  http: AxiosInstance,
  recovery: RecoveryRequest,
  options: SubmissionRequestOptions,
): Promise<Submission> {
  return (await http.post('/recover', recovery, createRequestConfig(options))).data;
}

function createRequestConfig({ token, signal }: SubmissionRequestOptions): AxiosRequestConfig {
  return { headers: createBearerHeaders(token), signal };
}
