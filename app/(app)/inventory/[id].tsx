export { StockHistoryScreen as default } from '@/src/features/inventory/stock-history-screen';
