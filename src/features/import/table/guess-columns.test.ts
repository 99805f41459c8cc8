import { expect, test } from 'vitest';

import { requestFor } from '@/test/support/importing';
import { workbook } from '@/test/support/workbook';

/** The field guessed for each column, with `-` for none. */
async function guessed(kind, file) {
  const { table, columns } = await requestFor(kind, file);
  return table.headers
    .map((_, at) => Object.keys(columns).find((field) => columns[field] === at) ?? '-')
    .join(' ');
}

const withRow = (header) => `${header}\n${header.split(',').fill('1')}`;

test.each([
  'Balance due,Mobile no.,Customer',
  'Saldo,Teléfono,Nombre',
  'Solde,Téléphone,Nom',
  'Total Receivable,Phone 1 - Value,Complete Name',
  'Dívida,Celular,Nome',
  'الرصيد,رقم الهاتف,الاسم',
  'बकाया राशि,मोबाइल नंबर,नाम',
  'Deni,Namba ya simu,Jina',
  'Sisa Hutang,No. HP,Nama Pelanggan',
])('customers under %s', async (header) => {
  expect(await guessed('customers', withRow(header))).toBe('balance phone name');
});

test.each([
  'Purchase price,Sale price,Item name*,EAN,Qty on hand',
  'Precio de compra,Precio,Producto,Código de barras,Existencias',
  "Prix d'achat,Prix de vente,Désignation,Code-barres,Quantité",
  'Preço de custo,Preço,Produto,Código de barras,Estoque',
  'سعر الشراء,سعر البيع,اسم الصنف,الباركود,الكمية',
  'खरीद मूल्य,बिक्री मूल्य,नाम,बारकोड,स्टॉक',
  'Bei ya kununua,Bei,Bidhaa,Msimbopau,Idadi',
  'Harga Beli,Harga Jual,Nama Barang,Barcode,Stok',
  'supply_price,retail_price,name,upc,inventory_Main_Outlet',
  'PurchasesUnitPrice,SalesUnitPrice,ItemName,GTIN,Quantity',
])('products under %s', async (header) => {
  expect(await guessed('products', withRow(header))).toBe('cost price name barcode stock');
});

test.each([
  ['Name,Sale price,Regular price,In stock?', 'name - price -'],
  [
    'Title,Compare At Price,Tax rate,Price [Main],Low stock [Main],Stock value',
    'name - - price reorderLevel -',
  ],
  ['Supplier name,Description,Item,Cost,Purchase price', '- - name cost -'],
  ['Nama,Min Stok,Stok Saat Ini', 'name reorderLevel stock'],
  ["Libellé,Quantité d'alerte,Qté", 'name reorderLevel stock'],
  ['Name,Option1 Name,Option1 Value,Option2 Value,Price', 'name - option1 option2 price'],
])('near misses in %s', async (header, fields) => {
  expect(await guessed('products', withRow(header))).toBe(fields);
});

test.each([
  ['an empty twin is passed over', 'customers', 'Name,Phone,Phone\nAda,,0803', 'name - phone'],
  ['no header', 'customers', '1,Ada,08031234567,500\n2,Musa,08031234568,20', '- name phone balance'],
  ['no header over the names', 'customers', ',Current,1 - 30,Total\nAda,5,5,10', 'name - - balance'],
  ['money paid alone is no debt', 'customers', 'Name,Paid\nAda,5', 'name -'],
  ['credit alone is a debt', 'customers', 'Name,Credit\nAda,5', 'name balance'],
  ['an account name is no balance', 'customers', 'Name,Accounts Receivable\nAda,Trade debtors', 'name -'],
  ['an exchange rate is no balance', 'customers', 'Name,Opening Balance Exchange Rate\nAda,1.00', 'name -'],
  ['the remainder is the debt', 'customers', 'Nom,Montant,Versé,Reste\nAwa,15,5,10', 'name - - balance'],
  [
    'a mobile outranks a landline',
    'customers',
    'Name,Phone,MobilePhone\nAda,01234,0803',
    'name otherPhone phone',
  ],
  ['a contact that is a phone', 'customers', 'Name,Contact\nAda,08031234567', 'name phone'],
  ['a contact that is a person', 'customers', 'Name,Contact\nAcme,Ada Obi', 'name -'],
  ['barcodes among short codes', 'products', 'Code,Name\n5012345678900,Tea\n1031,Rice', 'barcode name'],
  ['a code that is a barcode', 'products', 'SKU,Name\n5012345678900,Tea', 'barcode name'],
  ['a code that is not', 'products', 'SKU,Name\ntea-1,Tea', '- name'],
])('by its values: %s', async (_, kind, file, fields) => {
  expect(await guessed(kind, file)).toBe(fields);
});

test('the sheet that suits the kind is taken first', async () => {
  const file = workbook({
    Help: [['Fill in the other sheets']],
    Stock: [
      ['Name', 'Price'],
      ['Tea', 5],
    ],
    People: [
      ['Name', 'Balance'],
      ['Ada', 5],
    ],
  });
  expect((await requestFor('customers', file)).table.name).toBe('People');
  expect((await requestFor('products', file)).table.name).toBe('Stock');
});
