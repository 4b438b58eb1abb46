import axios from 'axios';

import { API_URL } from './apiUrl';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = axios.create({
  baseURL: API_URL,
  timeout: REQUEST_TIMEOUT_MS,
  // Arrays become `id=1&id=2` rather than `id[]=1&id[]=2`.
  paramsSerializer: { indexes: null },
});
