import * as z from "zod";

const addressSchema = z
  .string()
  .trim()
  .regex(z.regexes.html5Email, "Enter one address, such as name@example.com.");

/** The optional SMTP server in Settings. It excludes the password, which is in secure storage. */
export const mailServerSchema = z
  .object({
    host: z
      .string()
      .trim()
      .regex(z.regexes.hostname, "Enter a host name alone, such as smtp.example.com."),
    port: z.int("A port is a number from 1 to 65535.").min(1).max(65535),
    security: z.enum(["tls", "starttls", "none"]),
    user: z.string().trim(),
    from: addressSchema,
    to: addressSchema,
  })
  .refine((server) => server.security !== "none" || server.user === "", {
    path: ["user"],
    message: "A login needs TLS or STARTTLS.",
  });

export type MailServer = Readonly<z.infer<typeof mailServerSchema>>;
