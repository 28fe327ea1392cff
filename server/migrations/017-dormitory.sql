create table dorm_rooms (
	org_id uuid not null default current_org(),
	id uuid not null default gen_random_uuid(),
	building_id uuid not null,
	number text not null,
	beds int not null check (beds > 0),
	archived boolean not null default false,
	search text collate "C" generated always as (fold(number)) stored,
	-- Digits are padded, so that room 9 comes before room 10.
	sort_key text collate "C" generated always as (
		regexp_replace(regexp_replace(fold(number), '\d+', '00000\&', 'g'), '0*(\d{6,})', '\1', 'g')) stored,
	primary key (org_id, id),
	foreign key (org_id, building_id) references buildings
);
create unique index dorm_room_number_taken on dorm_rooms (org_id, building_id, search) where not archived;
call isolate('dorm_rooms');

create table dorm_stays (
	org_id uuid not null default current_org(),
	id uuid not null default gen_random_uuid(),
	room_id uuid not null,
	member_id uuid not null,
	move_in date not null,
	move_out date check (move_out > move_in),
	primary key (org_id, id),
	foreign key (org_id, room_id) references dorm_rooms,
	foreign key (org_id, member_id) references members,
	-- Deferrable, so that an import can move someone in before it has moved them out elsewhere.
	constraint one_room_per_person exclude using gist (
		member_id with =, org_id with =, daterange(move_in, move_out) with &&) deferrable
);
create index on dorm_stays (org_id, room_id, move_in);
create index on dorm_stays (org_id, member_id, move_in);
call isolate('dorm_stays');

create table fee_bills (
	org_id uuid not null default current_org(),
	id uuid not null default gen_random_uuid(),
	position bigint generated always as identity,
	room_id uuid not null,
	member_id uuid not null,
	kind text not null,
	period text collate "C" not null,
	amount numeric not null check (amount > 0),
	share jsonb,
	-- Overdue is not stored: it follows from the period and the day on which one asks.
	state text not null default 'unpaid',
	issued_at timestamptz not null,
	paid_ref text,
	paid_at timestamptz,
	primary key (org_id, id),
	foreign key (org_id, room_id) references dorm_rooms,
	foreign key (org_id, member_id) references members,
	foreign key (org_id, paid_ref) references account_entries (org_id, reference),
	check ((state = 'paid') = (paid_ref is not null))
);
create unique index one_bill_per_period on fee_bills (org_id, member_id, period, room_id, kind)
	where state <> 'voided';
create index on fee_bills (org_id, member_id, state, period, position);
create index on fee_bills (org_id, state, period, position) include (amount);
create index on fee_bills (org_id, period, position);
create index on fee_bills (org_id, room_id, period);
call isolate('fee_bills');
