export { default as ar } from './ar.json';
export { default as en } from './en.json';
export { default as es } from './es.json';
export { default as fr } from './fr.json';
export { default as hi } from './hi.json';
export { default as id } from './id.json';
export { default as pt } from './pt.json';
export { default as sw } from './sw.json';
