/** One line for each language's folder. */
export { en } from './en';
