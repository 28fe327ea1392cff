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
create index trips_to_claim on trips (org_id, member_id) where status = 'ended';
call isolate('trips');

-- Coordinates are stored only in this table and in trip_mileages. A row holds up to 100 points, so
-- an upload costs one insert and one foreign key check. A trip's rows never overlap in time.
create table trip_point_batches (
	org_id uuid not null default current_org(),
	trip_id uuid not null,
	first_at timestamptz not null,
	last_at timestamptz not null,
	point_count int not null,
	-- [[epoch milliseconds, lat, lng, accuracy in metres], ...] in time order.
	points json not null,
	primary key (org_id, trip_id, last_at),
	foreign key (org_id, trip_id) references trips on delete cascade
);
-- Uncompressed, to save CPU time on the upload path.
alter table trip_point_batches alter points set storage external;
call isolate('trip_point_batches');

create view trip_points with (security_invoker) as
select org_id, trip_id, last_at as batch_last_at,
	timestamptz 'epoch' + (point ->> 0)::bigint * interval '1 millisecond' as at,
	(point ->> 1)::float8 as lat,
	(point ->> 2)::float8 as lng,
	(point ->> 3)::float8 as accuracy_m
from trip_point_batches, json_array_elements(points) point;

create table trip_mileages (
	org_id uuid not null default current_org(),
	trip_id uuid not null,
	-- The distance formula's state after the last point, so that an upload reads no earlier points.
	mileage json not null,
	-- The map's trace, cached when the trip ends. Null while it is active and after a later upload.
	trace json,
	primary key (org_id, trip_id),
	foreign key (org_id, trip_id) references trips on delete cascade
);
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
