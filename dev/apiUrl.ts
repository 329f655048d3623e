/** End-to-end tests store the address of their own server. */
export const API_URL =
  localStorage.getItem('apiUrl') ?? 'http://localhost:3000';
