create table trips (
	org_id uuid not null default current_org(),
	-- The phone chooses it, as a trip may start offline.
	id uuid not null,
	member_id uuid not null,
	status text not null check (status in ('active', 'ended', 'claimed')),
	start_at timestamptz not null,
	end_at timestamptz check (end_at between start_at and start_at + interval '12 hours'),
	-- The recording phone has sent End, which it does after its last point.
	sealed boolean not null default false,
	purpose text,
	-- What the driver typed, and the nearest known places, which stand in until then.
	start_address text,
	end_address text,
	start_place text,
	end_place text,
	distance_km numeric not null default 0,
	low_signal_pct double precision not null default 0,
	point_count int not null default 0,
	gap_count int not null default 0,
	gaps json not null default '[]',
	primary key (org_id, id),
	foreign key (org_id, member_id) references members,
	check ((status = 'active') = (end_at is null))
);
create unique index one_active_trip on trips (org_id, member_id) where status = 'active';
create index on trips (org_id, member_id, start_at, id);
call isolate('trips');

-- Coordinates live in this table and the next, and nowhere else.
create table trip_points (
	org_id uuid not null default current_org(),
	trip_id uuid not null,
	at timestamptz not null,
	lat double precision not null,
	lng double precision not null,
	accuracy_m double precision,
	primary key (org_id, trip_id, at),
	foreign key (org_id, trip_id) references trips on delete cascade
);
call isolate('trip_points');

-- Where the distance formula stands after a trip's last point, so that a batch needs no earlier ones.
create table trip_mileages (
	org_id uuid not null default current_org(),
	trip_id uuid not null,
	mileage json not null,
	primary key (org_id, trip_id),
	foreign key (org_id, trip_id) references trips on delete cascade
);
-- It is rewritten with every batch, which compressing it would slow.
alter table trip_mileages alter mileage set storage external;
call isolate('trip_mileages');

-- Tells a phone that still holds a deleted trip to let go of it.
create table deleted_trips (
	org_id uuid not null default current_org(),
	trip_id uuid not null,
	member_id uuid not null,
	primary key (org_id, member_id, trip_id),
	foreign key (org_id, member_id) references members
);
call isolate('deleted_trips');

create table trip_expenses (
	org_id uuid not null default current_org(),
	id uuid not null default gen_random_uuid(),
	trip_id uuid not null,
	position bigint generated always as identity,
	type text not null check (type in ('toll', 'fuel', 'parking', 'other')),
	amount numeric not null check (amount > 0),
	currency text not null,
	note text,
	receipt_id uuid,
	primary key (org_id, id),
	foreign key (org_id, trip_id) references trips on delete cascade
);
create index on trip_expenses (org_id, trip_id);
call isolate('trip_expenses');

-- Department and rate are as they were on the day of the claim.
create table vouchers (
	org_id uuid not null default current_org(),
	id uuid not null default gen_random_uuid(),
	trip_id uuid not null,
	number text not null default next_number('VCH'),
	department_name text,
	currency text not null,
	total numeric not null,
	rate_per_km numeric,
	allowance numeric,
	pdf_id uuid,
	created_at timestamptz not null,
	primary key (org_id, id),
	constraint one_voucher_per_trip unique (org_id, trip_id),
	foreign key (org_id, trip_id) references trips
);
create index on vouchers (org_id, created_at, id);
call isolate('vouchers');
