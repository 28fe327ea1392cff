create table menus (
	org_id uuid not null default current_org() references orgs,
	id uuid not null default gen_random_uuid(),
	date date not null,
	meal text not null,
	meal_order int not null generated always as (array_position('{breakfast,lunch,dinner}'::text[], meal)) stored,
	-- A time on the organisation's clocks and not an instant, so that it follows a change of time zone.
	cut_off text not null,
	cut_off_days_before int not null default 0,
	primary key (org_id, id),
	constraint one_menu_per_meal unique (org_id, date, meal_order)
);
call isolate('menus');

create table dishes (
	org_id uuid not null default current_org(),
	id uuid not null default gen_random_uuid(),
	menu_id uuid not null,
	position int not null,
	name text not null,
	note text,
	price numeric not null check (price >= 0),
	-- Maintained by count_dish_reservations, so that the kitchen's totals read no reservation rows.
	reservation_count int not null default 0 check (reservation_count >= 0),
	search text collate "C" generated always as (fold(name)) stored,
	primary key (org_id, id),
	foreign key (org_id, menu_id) references menus on delete cascade
);
create index on dishes (org_id, menu_id, position);
call isolate('dishes');

create table dish_reservations (
	org_id uuid not null default current_org(),
	dish_id uuid not null,
	member_id uuid not null,
	-- A copy of menus.date, which can't change while the menu has reservations.
	date date not null,
	primary key (org_id, dish_id, member_id),
	foreign key (org_id, dish_id) references dishes on delete cascade,
	foreign key (org_id, member_id) references members
);
create index on dish_reservations (org_id, member_id, date);
call isolate('dish_reservations');

create function count_dish_reservations() returns trigger language plpgsql as $$
begin
	update dishes
	set reservation_count = reservation_count + case tg_op when 'INSERT' then row_count else -row_count end
	from (select org_id, dish_id, count(*) as row_count from changed_rows group by org_id, dish_id) changed
	where dishes.org_id = changed.org_id and dishes.id = changed.dish_id;
	return null;
end $$;

create trigger count_inserted_reservations after insert on dish_reservations
referencing new table as changed_rows for each statement execute function count_dish_reservations();
create trigger count_deleted_reservations after delete on dish_reservations
referencing old table as changed_rows for each statement execute function count_dish_reservations();
