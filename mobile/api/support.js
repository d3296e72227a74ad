import { usePaged, useRead, useWrite } from './hooks';

export const ticketUrl = (id) => `/tickets/${encodeURIComponent(id)}`;

export const useTickets = () => usePaged('/tickets');

export const useTicket = (id) => useRead(ticketUrl(id));

export const useOpenTicket = () => useWrite((data) => ({ url: '/tickets', data }));

export const useApplications = () => useRead('/seller-applications');

export const useApply = () => useWrite((data) => ({ url: '/seller-applications', data }));

export const usePages = () => useRead('/pages');
