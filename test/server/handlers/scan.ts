import {
  createAcceptedSale,
  createSale,
  createStoreRequest,
} from '../fixtures/checkout';
import { createCreditPurchase, createDecodedScan } from '../fixtures/scan';
import type { TestServer } from '../TestServer';

/** Default handlers for scan and checkout. */
export function addScanHandlers(server: TestServer): void {
  server
    .on('post', '/scan/decode', () => createDecodedScan())
    .on('post', '/scan/pay', () => createCreditPurchase({ status: 'pending' }))
    .on('get', '/credit-line', () => ({
      month: '2027-01-01',
      dueDate: '2027-02-15',
    }))
    .on('get', '/credit-line/bills', () => ({ items: [], nextCursor: null }))
    .on('get', '/credit-line/purchases', () => ({
      items: [],
      nextCursor: null,
    }))
    .on('get', '/credit-line/purchases/{id}', () => createCreditPurchase())
    .on('post', '/store-requests/scans', () => createStoreRequest())
    .on('post', '/checkout/sales', () => createSale())
    .on('get', '/checkout/sales', () => ({ items: [], nextCursor: null }))
    .on('get', '/checkout/sales/{id}', () => createSale())
    .on('post', '/checkout/redemptions', () => ({
      sale: createAcceptedSale(),
      isRepeat: false,
    }))
    .on('get', '/checkout/summary', () => ({
      date: '2027-01-10',
      saleCount: 0,
      totalPrice: '0.00',
      totalCollected: '0.00',
      totalNetProceeds: '0.00',
    }));
}
