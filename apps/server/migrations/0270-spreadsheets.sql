create type import_kind as enum ('products', 'trackingNumbers', 'deposits');
create type import_status as enum ('invalid', 'ready', 'applying', 'applied', 'failed');

create table spreadsheet_imports (
  id uuid primary key default gen_random_uuid(),
  kind import_kind not null,
  file_name text not null,
  status import_status not null,
  row_count integer not null,
  -- Written outside the transaction that applies the rows, so that every process can report progress.
  processed_row_count integer not null default 0,
  preview json not null,
  report json not null,
  created_at timestamptz not null
);
create index spreadsheet_imports_by_creation on spreadsheet_imports (created_at, id);
create unique index spreadsheet_imports_one_applying on spreadsheet_imports (kind) where status = 'applying';

-- The parsed rows of an import that may still be applied.
create table spreadsheet_import_batches (
  import_id uuid not null references spreadsheet_imports on delete cascade,
  position integer not null,
  rows_json text not null,
  primary key (import_id, position)
);

-- The figure that a file last gave for a SKU. The same figure again is a repeat, and must not restore sold units.
create table imported_stock_counts (
  sku_id uuid primary key,
  stock integer not null,
  import_id uuid not null
);
create index imported_stock_counts_by_import on imported_stock_counts (import_id);

create table shipment_exports (
  id uuid primary key,
  -- Null for all sellers.
  seller_id uuid references sellers on delete cascade,
  shipment_count integer not null,
  created_at timestamptz not null
);
create index shipment_exports_by_creation on shipment_exports (created_at, id);

-- The file is written anew at each download, so no copy of an address is kept here.
create table exported_shipments (
  shipment_id uuid primary key references shipments on delete cascade,
  export_id uuid not null references shipment_exports on delete cascade deferrable initially deferred
);
create index exported_shipments_by_export on exported_shipments (export_id);
