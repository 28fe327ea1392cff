create table bus_routes (
	org_id uuid not null default current_org() references orgs,
	id uuid not null default gen_random_uuid(),
	name text not null,
	stops jsonb not null,
	departures text[] not null,
	running_days int[] not null default '{1,2,3,4,5,6,7}',
	capacity int not null check (capacity > 0),
	archived boolean not null default false,
	sort_name text collate "C" generated always as (fold(name)) stored,
	search text collate "C" generated always as (
		fold(name || E'\n' || jsonb_path_query_array(stops, '$[*].name')::text)) stored,
	primary key (org_id, id)
);
call isolate('bus_routes');

create table bus_drivers (
	org_id uuid not null default current_org(),
	route_id uuid not null,
	driver_id uuid not null,
	primary key (org_id, route_id, driver_id),
	foreign key (org_id, route_id) references bus_routes,
	foreign key (org_id, driver_id) references members
);
call isolate('bus_drivers');

-- Runs follow from the timetable. One has a row only once it is cancelled, or ended by its driver.
create table closed_bus_runs (
	org_id uuid not null default current_org(),
	route_id uuid not null,
	date date not null,
	departure text not null,
	cancel_reason text,
	driver_id uuid,
	primary key (org_id, route_id, date, departure),
	check (num_nonnulls(cancel_reason, driver_id) = 1),
	foreign key (org_id, route_id) references bus_routes,
	foreign key (org_id, driver_id) references members
);
call isolate('closed_bus_runs');

create table seat_bookings (
	org_id uuid not null default current_org(),
	id uuid not null default gen_random_uuid(),
	route_id uuid not null,
	member_id uuid not null,
	date date not null,
	departure text not null,
	-- On the organisation's clock, so that it stays right if the time zone is changed.
	departs_locally timestamp not null generated always as (
		date + make_time(left(departure, 2)::int, right(departure, 2)::int, 0)) stored,
	-- A no-show is a booked seat read after its deadline, so no sweep can be late with it.
	status text not null default 'booked' check (status in ('booked', 'boarded', 'cancelled')),
	boarded_at timestamptz,
	board_method text check (board_method in ('card', 'qr')),
	cancel_reason text,
	-- The first characters of every short code of this booking, by which a typed one is looked up.
	code_prefix text not null,
	primary key (org_id, id),
	check ((status = 'boarded') = (boarded_at is not null and board_method is not null)),
	foreign key (org_id, route_id) references bus_routes,
	foreign key (org_id, member_id) references members
);
create unique index one_seat_each on seat_bookings (org_id, route_id, date, departure, member_id)
	where status <> 'cancelled';
create index on seat_bookings (org_id, member_id, departs_locally, id);
create index on seat_bookings (org_id, code_prefix, date);
-- Restoring a run looks up its cancelled seats, which one_seat_each excludes.
create index on seat_bookings (org_id, route_id, date, departure) where cancel_reason is not null;
call isolate('seat_bookings');

-- Only the latest position of each bus. It goes when its driver is taken off the route.
create table bus_positions (
	org_id uuid not null default current_org(),
	route_id uuid not null,
	driver_id uuid not null,
	lat float8 not null,
	lng float8 not null,
	at timestamptz not null,
	date date,
	departure text,
	along_m float8 not null,
	speed_mps float8 not null,
	primary key (org_id, route_id, driver_id),
	constraint position_by_route_driver foreign key (org_id, route_id, driver_id)
		references bus_drivers on delete cascade
);
call isolate('bus_positions');
