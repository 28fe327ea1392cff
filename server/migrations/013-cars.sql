create table vehicles (
	org_id uuid not null default current_org() references orgs,
	id uuid not null default gen_random_uuid(),
	plate text not null,
	model text,
	seats int not null check (seats > 0),
	in_maintenance boolean not null default false,
	archived boolean not null default false,
	search text collate "C" generated always as (fold(plate || ' ' || coalesce(model, ''))) stored,
	primary key (org_id, id)
);
-- B-HW 204 and bhw204 are one plate.
create unique index vehicle_plate_taken on vehicles (org_id, translate(fold(plate), ' -', '')) where not archived;
call isolate('vehicles');

create table rides (
	org_id uuid not null default current_org(),
	id uuid not null default gen_random_uuid(),
	vehicle_id uuid not null,
	driver_id uuid not null,
	status text not null default 'planned',
	-- From the first leg of any of its requests to the last "back by".
	starts_at timestamptz not null,
	ends_at timestamptz not null check (ends_at > starts_at),
	primary key (org_id, id),
	foreign key (org_id, vehicle_id) references vehicles,
	foreign key (org_id, driver_id) references members,
	constraint vehicle_double_booked exclude using gist (
		org_id with =, vehicle_id with =, tstzrange(starts_at, ends_at) with &&
	) where (status <> 'completed'),
	constraint driver_double_booked exclude using gist (
		org_id with =, driver_id with =, tstzrange(starts_at, ends_at) with &&
	) where (status <> 'completed')
);
-- Rides start early and end late, so the planned times alone don't keep these apart.
create unique index vehicle_still_out on rides (org_id, vehicle_id) where status = 'inProgress';
create unique index driver_still_out on rides (org_id, driver_id) where status = 'inProgress';
create index on rides (org_id, starts_at, id) where status <> 'completed';
create index on rides (org_id, starts_at, id);
create index on rides (org_id, driver_id, starts_at, id) where status <> 'completed';
create index on rides (org_id, driver_id, starts_at, id);
call isolate('rides');

create view fleet with (security_invoker) as
select v.id, v.plate, v.model, v.seats, v.archived, v.search, case
	when v.in_maintenance then 'maintenance'
	when exists (select from rides where org_id = v.org_id and vehicle_id = v.id and status = 'inProgress') then 'inUse'
	else 'available' end as status
from vehicles v;

create table car_requests (
	org_id uuid not null default current_org(),
	request_id uuid not null,
	legs jsonb not null,
	back_by timestamptz not null,
	passengers int not null check (passengers > 0),
	carpool boolean not null,
	ride_id uuid,
	primary key (org_id, request_id),
	foreign key (org_id, request_id) references requests,
	foreign key (org_id, ride_id) references rides
);
create index on car_requests (org_id, ride_id);
call isolate('car_requests');

create table co_riders (
	org_id uuid not null default current_org(),
	request_id uuid not null,
	member_id uuid not null,
	primary key (org_id, request_id, member_id),
	foreign key (org_id, request_id) references car_requests,
	foreign key (org_id, member_id) references members
);
create index on co_riders (org_id, member_id);
call isolate('co_riders');
