create table ratings (
	org_id uuid not null default current_org(),
	id uuid not null default gen_random_uuid(),
	target_type text not null,
	target_id uuid not null,
	-- What the stars count towards: a bus route, a vehicle or a repair area.
	subject_id uuid,
	driver_id uuid,
	author_id uuid not null,
	stars int not null check (stars between 1 and 5),
	comment text not null default '',
	created_at timestamptz not null,
	primary key (org_id, id),
	constraint rated_once unique (org_id, author_id, target_id),
	foreign key (org_id, author_id) references members,
	foreign key (org_id, driver_id) references members
);
create index on ratings (org_id, subject_id, created_at, id);
create index on ratings (org_id, driver_id, created_at, id);
create index on ratings (org_id, author_id, created_at, id);
call isolate('ratings');

-- The number of ratings by subject or driver and by stars, so that averages don't scan every rating.
create table rating_counts (
	org_id uuid not null references orgs,
	subject_id uuid not null,
	stars int not null,
	rating_count int not null,
	primary key (org_id, subject_id, stars)
);
call isolate('rating_counts');

create function update_rating_counts() returns trigger language plpgsql as $$
declare
	replaced ratings[];
begin
	if tg_op = 'UPDATE' then
		replaced := array(select old_ratings::ratings from old_ratings);
	end if;
	insert into rating_counts as counts (org_id, subject_id, stars, rating_count)
	select org_id, subject.id, stars, sum(delta)
	from (select *, 1 as delta from new_ratings union all select *, -1 from unnest(replaced)) changes,
		unnest(array[subject_id, driver_id]) subject (id)
	where subject.id is not null
	group by 1, 2, 3
	-- One lock order, so that concurrent changes can't deadlock.
	order by 1, 2, 3
	on conflict on constraint rating_counts_pkey
		do update set rating_count = counts.rating_count + excluded.rating_count;
	return null;
end $$;

-- Ratings are never deleted.
create trigger count_inserted_ratings after insert on ratings
referencing new table as new_ratings execute function update_rating_counts();
create trigger count_updated_ratings after update on ratings
referencing old table as old_ratings new table as new_ratings execute function update_rating_counts();
