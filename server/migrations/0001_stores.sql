CREATE TABLE stores (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    category text NOT NULL
        CHECK (category IN ('appliances', 'gadgets', 'computers', 'furniture', 'bikes', 'cooling', 'other'))
);
