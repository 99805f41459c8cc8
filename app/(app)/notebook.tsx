export { NotebookScreen as default } from '@/src/features/notebook/notebook-screen';
