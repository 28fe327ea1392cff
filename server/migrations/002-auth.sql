create table accounts (
	id uuid primary key default gen_random_uuid(),
	identifier text not null unique
);

create table sign_in_codes (
	identifier text primary key,
	hash text not null,
	tries_left int not null,
	expires_at timestamptz not null
);

create table sessions (
	id uuid primary key default gen_random_uuid(),
	account_id uuid not null references accounts on delete cascade,
	generation int not null default 0,
	expires_at timestamptz not null
);
create index on sessions (account_id);
create index on sessions (expires_at);

create table refresh_tokens (
	hash text primary key,
	session_id uuid not null references sessions on delete cascade,
	generation int not null
);
create index on refresh_tokens (session_id, generation);
