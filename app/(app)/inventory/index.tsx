export { InventoryScreen as default } from '@/src/features/inventory/inventory-screen';
