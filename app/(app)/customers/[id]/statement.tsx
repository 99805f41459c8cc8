export { StatementScreen as default } from '@/src/features/statements/statement-screen';
